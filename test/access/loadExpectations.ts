import type { AccessExpectations } from './expectations'

const areas = Object.values<AccessExpectations>(
  import.meta.glob('./areas/*.ts', { eager: true, import: 'expectations' })
)

export const routeExpectations = areas.flatMap(({ routes }) => routes)
export const eventExpectations = areas.flatMap(({ events }) => events)
