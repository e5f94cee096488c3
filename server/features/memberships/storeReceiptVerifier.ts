export type VerifiedPurchase = {
  /** Identifies the subscription across its renewals. It pays for one open membership. */
  purchaseId: string
  planId: string
  /** The end of the period that the store has been paid for. */
  expiresAt: string
}

/** The server's side of store billing. */
export type StoreReceiptVerifier = {
  /**
   * Returns the current state of the receipt's subscription, or null if the store does not confirm
   * the receipt. Rejects if the store cannot be reached.
   */
  verifyReceipt: (receipt: string) => Promise<VerifiedPurchase | null>
}
