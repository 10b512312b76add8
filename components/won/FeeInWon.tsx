import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { WON } from '@/constants/strings/won';
import { CURRENCIES_KO, type Currency } from '@/contract/kinds';
import { useWonRate } from '@/hooks/useWonRate';
import { koreanDate } from '@/lib/time';
import { roundedWon } from '@/lib/won';

interface Props {
  fee: { amount: number; currency: Currency; bound: keyof typeof WON.bounds };
}

/** A fee in won, with the rate and its date. Without a recent rate it draws nothing. */
export function FeeInWon({ fee: { amount, currency, bound } }: Props): ReactElement | null {
  const rate = useWonRate(currency);
  if (!rate) return null;
  return (
    <AppText variant="strong">
      {WON.fee(WON.bounds[bound], roundedWon(amount * rate.won))}{' '}
      <AppText variant="caption" tone="secondary">
        {WON.rate(koreanDate(rate.setAt), CURRENCIES_KO[currency], rate.won)}
      </AppText>
    </AppText>
  );
}
