import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { SheetHost } from '@/components/ui/sheetParts';
import { Toast } from '@/components/ui/Toast';
import { queryClient } from '@/lib/api/queryClient';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <SheetHost>{children}</SheetHost>
      <Toast />
    </QueryClientProvider>
  );
}
