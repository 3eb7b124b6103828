/**
 * Prefix of every stored key and file path. A release that changes a stored shape increments it
 * and migrates the data under the previous prefix.
 */
export const STORAGE_FORMAT_VERSION = 'v1';
