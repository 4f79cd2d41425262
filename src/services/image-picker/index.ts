export interface PickOptions {
    maxCount: number;
    /** Lets the user crop the image to a square. Requires a `maxCount` of 1. */
    isSquare?: boolean;
}

export interface JpegOptions {
    /** The limit of the longer side. A smaller image keeps its size. */
    maxSidePx: number;
    /** From 0 to 1. */
    quality: number;
}

export interface Jpeg {
    base64: string;
    width: number;
    height: number;
}

export interface ImagePickerService {
    /** Opens the system picker. Resolves to temporary URIs, and to none if the user cancels. */
    pickImages(options: PickOptions): Promise<string[]>;
    /** Encodes only the pixels of `uri`, so the result has none of its metadata, such as location. */
    encodeJpeg(uri: string, options: JpegOptions): Promise<Jpeg>;
}
