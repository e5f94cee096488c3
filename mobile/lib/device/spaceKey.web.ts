// react-native-web presses only buttons on Space. ARIA requires it for these roles too.
const SPACE_KEY_ROLES = ['checkbox', 'radio', 'switch', 'tab']

addEventListener('keydown', (event) => {
  const { key, repeat, target } = event
  if (key !== ' ' || !(target instanceof HTMLElement)) return
  if (!SPACE_KEY_ROLES.includes(target.getAttribute('role') ?? '')) return
  event.preventDefault()
  if (!repeat) target.click()
})

export {}
