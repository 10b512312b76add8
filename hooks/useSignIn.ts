import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SIGN_IN } from '@/constants/strings/account';
import type { Provider } from '@/contract/kinds';
import type { OfferedProvider } from '@/contract/schemas/accounts';
import { fetchProviders } from '@/lib/api/accounts';
import { ApiError, failureText } from '@/lib/api/client';
import { sampleToken } from '@/lib/device/sampleToken';
import { obtainProof, worksHere } from '@/lib/device/socialSignIn';
import { signIn } from './accountActions';

interface SignInChoice {
  provider: Provider;
  /** Signs in as a sample account, without the provider. */
  sample: boolean;
}

function choicesAmong(offers: OfferedProvider[]): SignInChoice[] {
  return offers
    .filter((offer) => offer.sample || worksHere(offer))
    .map((offer) => ({ provider: offer.provider, sample: !worksHere(offer) }));
}

/** The providers that both the server and this build of the app are set up for. */
export function useSignInChoices(): UseQueryResult<SignInChoice[]> {
  return useQuery({ queryKey: ['providers'], queryFn: fetchProviders, select: choicesAmong });
}

interface SignInAttempt {
  start: (choice: SignInChoice) => void;
  busyWith: Provider | null;
  failure: string | null;
}

export function useSignIn(): SignInAttempt {
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn({ provider, sample }: SignInChoice) {
      const proof = sample ? { provider, token: await sampleToken() } : await obtainProof(provider);
      if (proof) await signIn(proof);
    },
  });
  return {
    start: mutate,
    busyWith: isPending ? variables.provider : null,
    failure: error && (error instanceof ApiError ? failureText(error) : SIGN_IN.providerFailed),
  };
}
