export interface ShareOptions {
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
}

/** Android's storage providers would append `.zip` to the name of an `application/zip` file. */
export const SHARE_OPTIONS = {
  fullBackup: { mimeType: 'application/octet-stream', uti: 'public.data' },
  epub: { mimeType: 'application/epub+zip', uti: 'org.idpf.epub-container' },
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  jpeg: { mimeType: 'image/jpeg', uti: 'public.jpeg' },
} satisfies Record<string, ShareOptions>;
