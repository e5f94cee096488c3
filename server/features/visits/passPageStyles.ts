/** The colours are those of the app's pass (mobile/constants/colors.json). */
export const PASS_PAGE_STYLES = `
:root { --page: #fff; --text: #1c1f2a; --muted: #626878; --line: #e4e6eb;
  --card: #353949; --on-card: #fff; --on-card-muted: #c3c7d4 }
@media screen and (prefers-color-scheme: dark) {
  :root { --page: #14161d; --text: #eceef3; --muted: #a0a6b5; --line: #2e323f; --card: #272b38 }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--text); font: 15px/1.4 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere }
main { display: grid; gap: 16px; max-width: 420px; margin: auto; padding: 20px }
main > p { color: var(--muted); font-size: 13px; text-align: center }
article { display: grid; gap: 16px; padding: 22px; border-radius: 24px; background: var(--card);
  color: var(--on-card) }
header { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; justify-content: space-between }
header, dt { color: var(--on-card-muted); font-size: 13px }
h1 { font-size: 28px; line-height: 1.2; letter-spacing: -.7px }
.state { padding: 4px 10px; border-radius: 12px; font-size: 12px }
.state::before { content: ""; display: inline-block; margin-right: 6px; border: 4px solid; border-radius: 50% }
.valid, .arrived { background: #e2f4ec; color: #17694a }
.early { background: #e5edfc; color: #2455b5 }
.late { background: #fdf0d8; color: #8a5200 }
.cancelled, .expired { background: #fce8e6; color: #b3261e }
section { padding: 24px 16px; border-radius: 20px; text-align: center }
h2 { margin-bottom: 4px; font-size: 17px }
figure { justify-self: center; width: 100%; max-width: 241px; padding: 8px 8px 14px;
  border-radius: 20px; background: #fff; color: #1c1f2a }
svg { display: block }
figcaption { font-size: 18px; font-weight: 700; letter-spacing: 3px; text-align: center }
dl { display: grid; grid-template-columns: auto 1fr; gap: 14px 24px; padding-top: 16px;
  border-top: 1px dashed #8b90a0 }
dl > :first-child, dl > :last-child { grid-column: span 2 }
dd { font-weight: 600 }
a { padding: 16px; border: 1px solid var(--line); border-radius: 16px; color: inherit;
  font-weight: 700; text-align: center; text-decoration: none }
@media print {
  :root { --card: #fff; --on-card: #000; --on-card-muted: #444 }
  article { border: 1px solid #000 }
  a { display: none }
}
`
