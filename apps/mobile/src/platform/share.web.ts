export const shareLink: ((url: string) => Promise<unknown>) | undefined =
  // It rejects when the person closes the sheet without sharing.
  'share' in navigator ? (url) => navigator.share({ url }).catch(() => undefined) : undefined;
