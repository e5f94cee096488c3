const colors = require('./constants/colors.json')

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,constants}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // react-native-web has its own reset, and Tailwind's overrides the placeholder colour.
  corePlugins: { preflight: false },
  theme: {
    // Each token is a CSS variable that ThemeRoot sets, so no class needs a `dark:` variant.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(colors.light).map((name) => [name, `var(--color-${name})`]))
    },
    fontFamily: {
      inter: 'Inter_400Regular',
      'inter-semibold': 'Inter_600SemiBold',
      'inter-bold': 'Inter_700Bold'
    }
  }
}
