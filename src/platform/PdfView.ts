import type { ComponentType } from 'react';

export interface PdfViewProps {
  /** Asset id of a bundled PDF file. */
  readonly assetId: number;
  readonly onLoad: (pageCount: number) => void;
  readonly onPageChange: (pageNumber: number) => void;
  readonly onError: () => void;
}

export type PdfViewLoader = () => Promise<ComponentType<PdfViewProps>>;
