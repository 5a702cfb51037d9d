export interface Exporter {
  /** Hands a CSV file to the system's share sheet, or downloads it in the browser. */
  shareCsv(fileName: string, content: string): Promise<void>;
}
