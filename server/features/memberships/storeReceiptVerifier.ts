export type StoreReceiptVerifier = object
