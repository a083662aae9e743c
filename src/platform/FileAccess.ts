export interface InputFile {
  readonly name: string;
  /** Undefined when the system does not report it. */
  readonly sizeBytes?: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy, if the system made one. */
  dispose(): void;
}

export interface OutputFile {
  readonly name: string;
  readonly mimeType: string;
  readonly textChunks: readonly string[];
}

export interface FileAccess {
  /** Resolves undefined when the user cancels. */
  pickFile(): Promise<InputFile | undefined>;
  /** Opens the share sheet. It also resolves when the user cancels. */
  shareFile(file: OutputFile): Promise<void>;
  /** Reports files from "Open with Roadcue", including the one that launched the app. */
  subscribeToIncomingFiles(listener: (file: InputFile) => void): () => void;
}
