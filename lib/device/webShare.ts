/** Opens the browser's share sheet. False where there is none, or it may not open now. */
export async function offerInBrowser(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    const readerClosedIt = error instanceof DOMException && error.name === 'AbortError';
    return readerClosedIt;
  }
}
