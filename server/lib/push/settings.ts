export const apnsSettings = {}

export const fcmSettings = {}
