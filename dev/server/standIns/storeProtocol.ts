// What the store billing stand-in of the app and that of the server agree on.

/** The store's two fixed plans. The demo tower's plans have the same ids. */
export const STORE_PLANS = {
  gym: { id: '5d0c1f6e-3a52-4b8e-9c47-0e6a2b7d9f11', name: 'Gym', monthlyCents: 4900 },
  gymAndSpa: { id: '8b3e7a24-6c19-4f05-a2d8-4c9f1e5b7a22', name: 'Gym & Spa', monthlyCents: 7900 }
}

export const STORE_PAGE_PATH = '/dev/store'
export const STORE_PURCHASES_PATH = `${STORE_PAGE_PATH}/purchases`
