import type { Provider } from '@/contract/kinds';

/** Each provider prescribes its button's colours, whatever the app's palette. */
export const PROVIDER_COLORS: Record<Provider, { fill: string; border: string; ink: string }> = {
  kakao: { fill: '#FEE500', border: '#FEE500', ink: '#191919' },
  apple: { fill: '#000000', border: '#747775', ink: '#FFFFFF' },
  google: { fill: '#FFFFFF', border: '#747775', ink: '#1F1F1F' },
};
