export interface PdfRequest {
  fileName: string;
  html: string;
  /** In points, 72 per inch. */
  pageSize: { widthPt: number; heightPt: number };
}

export interface PdfRenderer {
  /** Writes the PDF to the cache and returns the file's URI. */
  renderPdf(request: PdfRequest): Promise<string>;
}
