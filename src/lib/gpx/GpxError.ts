type GpxErrorCode = 'invalid' | 'noTrack' | 'waypointsOnly' | 'tooLarge';

export class GpxError extends Error {
  override readonly name = 'GpxError';
  readonly code: GpxErrorCode;

  constructor(code: GpxErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
