export interface ImageResizer {
  /**
   * Writes a temporary PNG whose longer side is at most `maxSidePixels`, and
   * resolves to its path. Rejects with the code `unsupportedFileType` when
   * `sourcePath` is not a decodable image.
   */
  resizeImage(sourcePath: string, maxSidePixels: number): Promise<string>;
}
