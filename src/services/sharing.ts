/** The ways in which a file leaves or enters the phone. */
export interface SharingService {
  /** Opens the system's file picker. Null when the user cancels. */
  pickFile: () => Promise<string | null>;
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** Resolves with the URI of a temporary file. */
  printToPdf: (html: string) => Promise<string>;
}
