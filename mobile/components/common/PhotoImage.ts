import { createLazyComponent } from '@/components/shell/createLazyComponent'

// Lazy, which keeps expo-image out of the browser's first script.
export const PhotoImage = createLazyComponent(() => import('./PhotoImageView'))
