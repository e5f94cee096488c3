import { getFormats } from '@oriel/server/lib/formats'
import escapeHtml from 'escape-html'

import { type PaymentIntent, TEST_CARDS } from './PaymentSimulator'

const TEXTS = {
  en: {
    title: 'Card payment',
    testMode: 'Test mode',
    cardNumber: 'Card number',
    expiry: 'Expiry',
    securityCode: 'Security code',
    pay: 'Pay',
    unknownCard: 'Use one of the test cards below.',
    testCards: 'Or pay with a test card',
    success: 'Succeeds',
    decline: 'Is declined',
    hang: 'Hangs',
    processing: 'The bank has not answered yet. Choose its answer:',
    approve: 'Approve',
    reject: 'Decline',
    closed: 'This payment is closed.'
  },
  de: {
    title: 'Kartenzahlung',
    testMode: 'Testmodus',
    cardNumber: 'Kartennummer',
    expiry: 'Gültig bis',
    securityCode: 'Prüfnummer',
    pay: 'Zahlen:',
    unknownCard: 'Verwenden Sie eine der Testkarten.',
    testCards: 'Oder mit einer Testkarte zahlen',
    success: 'Gelingt',
    decline: 'Abgelehnt',
    hang: 'Hängt',
    processing: 'Die Bank hat noch nicht geantwortet. Wählen Sie ihre Antwort:',
    approve: 'Genehmigen',
    reject: 'Ablehnen',
    closed: 'Diese Zahlung ist abgeschlossen.'
  }
}

type Texts = typeof TEXTS.en

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.4 Inter, system-ui, sans-serif;
    --page: #fff; --soft: #f4f5f7; --text: #1c1f2a; --muted: #626878; --ink: #353949; --bad: #b3261e }
  @media (prefers-color-scheme: dark) { :root {
    --page: #14161d; --soft: #1f222c; --text: #eceef3; --muted: #a0a6b5; --ink: #e3e6ee; --bad: #f59a93 } }
  * { box-sizing: border-box; margin: 0 }
  body { background: var(--page); color: var(--text) }
  main, form { display: grid; gap: 12px }
  main { max-width: 520px; margin: auto; padding: 8px 20px 16px }
  header p, .columns, .card { display: flex; justify-content: space-between; gap: 10px }
  h1 { font-size: 28px; letter-spacing: -0.7px }
  p, .card span:last-child { color: var(--muted); font-size: 13px }
  label { display: grid; flex: 1; gap: 6px; font-size: 13px; font-weight: 600 }
  input, button { width: 100%; min-height: 50px; padding: 0 14px; border-radius: 14px; font: inherit }
  input { border: 1px solid #8b90a0; background: none; color: inherit; font-size: 16px; font-weight: 400 }
  button { border: 0; background: var(--ink); color: var(--page); font-weight: 700; cursor: pointer }
  button:active { opacity: 0.7 }
  .cards { gap: 6px }
  .card, .secondary { background: var(--soft); color: inherit }
  .card { align-items: center; min-height: 44px; font-size: 14px; font-weight: 400 }
  [role='alert'] { color: var(--bad) }`

function renderCardForm(texts: Texts, amount: string, hasError: boolean): string {
  const testCardButtons = (['success', 'decline', 'hang'] as const).map(
    (outcome) => `<button class="card" name="cardNumber" value="${TEST_CARDS[outcome]}">
      <span>${TEST_CARDS[outcome]}</span><span>${texts[outcome]}</span></button>`
  )
  return `<form method="post">
      <label>${texts.cardNumber}
        <input name="cardNumber" inputmode="numeric" autocomplete="off" placeholder="1234 1234 1234 1234" required>
      </label>
      ${hasError ? `<p role="alert">${texts.unknownCard}</p>` : ''}
      <div class="columns">
        <label>${texts.expiry}<input placeholder="12/34" maxlength="7" autocomplete="off"></label>
        <label>${texts.securityCode}<input placeholder="123" inputmode="numeric" maxlength="4" autocomplete="off"></label>
      </div>
      <button>${texts.pay} ${amount}</button>
    </form>
    <form method="post" class="cards"><p>${texts.testCards}</p>${testCardButtons.join('')}</form>`
}

function renderBankForm(texts: Texts): string {
  return `<form method="post">
    <p>${texts.processing}</p>
    <button name="status" value="succeeded">${texts.approve}</button>
    <button name="status" value="failed" class="secondary">${texts.reject}</button>
  </form>`
}

export function renderCardPage(intent: PaymentIntent, hasError = false): string {
  const locale = intent.locale === 'de' ? 'de' : 'en'
  const texts = TEXTS[locale]
  const amount = getFormats(locale).formatMoney(intent.amount)
  let content = `<p>${texts.closed}</p>`
  if (intent.status === 'requires_payment_method') content = renderCardForm(texts, amount, hasError)
  if (intent.status === 'processing') content = renderBankForm(texts)
  return `<!doctype html>
    <html lang="${locale}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${texts.title}</title><style>${STYLE}</style>
    <main aria-label="${texts.title}">
      <header>
        <p><span>${escapeHtml(intent.description)}</span><b>${texts.testMode}</b></p>
        <h1>${amount}</h1>
      </header>
      ${content}
    </main>`
}
