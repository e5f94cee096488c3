import { z } from 'zod'

import { idParamsSchema } from '../fields'
import { parkingEntitlementSchema, unitSchema } from '../office/schemas'
import { pageSchema } from '../pagination'
import { ALL_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  accessRuleInputSchema,
  accessRuleParamsSchema,
  archivedUnitSchema,
  companyChangesSchema,
  companyDetailSchema,
  companySchema,
  moveOutInputSchema,
  newCompanySchema,
  newParkingSchema,
  newUnitSchema,
  parkingChangesSchema,
  plateInputSchema,
  unitChangesSchema
} from './schemas'
import {
  OPTIONAL_SETUP_STEPS,
  setupProgressSchema,
  timeZoneSchema,
  towerChangesSchema,
  towerSettingsSchema
} from './towerSettings'

export const managementRoutes = defineRoutes({
  getTowerSettings: {
    method: 'GET',
    path: '/tower/settings',
    summary: "Read the tower's settings, with its legal and bank details",
    access: ['management'],
    response: towerSettingsSchema
  },
  updateTowerSettings: {
    method: 'PATCH',
    path: '/tower/settings',
    summary: "Change the tower's settings",
    access: ['management'],
    body: towerChangesSchema,
    response: towerSettingsSchema
  },
  listTimeZones: {
    method: 'GET',
    path: '/tower/time-zones',
    summary: 'List the time zones that the tower can be set to',
    access: ['management'],
    response: pageSchema(timeZoneSchema)
  },
  getSetupProgress: {
    method: 'GET',
    path: '/tower/setup',
    summary: 'Report which steps of opening the tower are complete',
    access: ['management'],
    response: setupProgressSchema
  },
  skipSetupStep: {
    method: 'POST',
    path: '/tower/setup/:step/skip',
    summary: 'Count an optional step of opening the tower as complete',
    access: ['management'],
    params: z.object({ step: z.enum(OPTIONAL_SETUP_STEPS) })
  },
  listCompanies: {
    method: 'GET',
    path: '/companies',
    summary: "List a tenant's own company, or for staff every current or every former company",
    access: ALL_ROLES,
    query: z.object({ archived: z.enum(['true', 'false']).optional() }),
    response: pageSchema(companySchema)
  },
  getCompany: {
    method: 'GET',
    path: '/companies/:id',
    summary: 'Read one company, with its access rules',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: companyDetailSchema
  },
  createCompany: {
    method: 'POST',
    path: '/companies',
    summary: 'Add a company',
    access: ['management'],
    body: newCompanySchema,
    response: companyDetailSchema
  },
  updateCompany: {
    method: 'PATCH',
    path: '/companies/:id',
    summary: "Change a company's name or billing details",
    access: ['management'],
    params: idParamsSchema,
    body: companyChangesSchema,
    response: companyDetailSchema
  },
  moveOutCompany: {
    method: 'POST',
    path: '/companies/:id/move-out',
    summary: "End a company's access and charges, free its units and bays, and archive it",
    access: ['management'],
    params: idParamsSchema,
    body: moveOutInputSchema,
    response: companyDetailSchema
  },
  setCompanyAccessRule: {
    method: 'PUT',
    path: '/companies/:id/access/:zone',
    summary: "Set a company's access to a zone",
    access: ['management'],
    params: accessRuleParamsSchema,
    body: accessRuleInputSchema
  },
  setAccessException: {
    method: 'PUT',
    path: '/users/:id/access/:zone',
    summary: "Override the company's access to a zone for one person",
    access: ['management'],
    params: accessRuleParamsSchema,
    body: accessRuleInputSchema
  },
  deleteAccessException: {
    method: 'DELETE',
    path: '/users/:id/access/:zone',
    summary: "Return a person to the company's access to a zone",
    access: ['management'],
    params: accessRuleParamsSchema
  },
  createUnit: {
    method: 'POST',
    path: '/units',
    summary: 'Add a unit',
    access: ['management'],
    body: newUnitSchema,
    response: unitSchema
  },
  updateUnit: {
    method: 'PATCH',
    path: '/units/:id',
    summary: "Change a unit's details, verandas, tenant or lease dates",
    access: ['management'],
    params: idParamsSchema,
    body: unitChangesSchema,
    response: unitSchema
  },
  archiveUnit: {
    method: 'POST',
    path: '/units/:id/archive',
    summary: 'Archive a vacant unit',
    access: ['management'],
    params: idParamsSchema
  },
  restoreUnit: {
    method: 'POST',
    path: '/units/:id/restore',
    summary: 'Restore an archived unit',
    access: ['management'],
    params: idParamsSchema
  },
  listArchivedUnits: {
    method: 'GET',
    path: '/archived-units',
    summary: 'List the archived units',
    access: ['management'],
    response: pageSchema(archivedUnitSchema)
  },
  createParking: {
    method: 'POST',
    path: '/parking',
    summary: 'Give a company a bay or an on-street permit',
    access: ['management'],
    body: newParkingSchema,
    response: parkingEntitlementSchema
  },
  updateParking: {
    method: 'PATCH',
    path: '/parking/:id',
    summary: 'Change a bay or permit',
    access: ['management'],
    params: idParamsSchema,
    body: parkingChangesSchema,
    response: parkingEntitlementSchema
  },
  setParkingPlate: {
    method: 'PUT',
    path: '/parking/:id/plate',
    summary: 'Set or clear the plate of a bay or permit',
    access: ['admin', 'management'],
    params: idParamsSchema,
    body: plateInputSchema,
    response: parkingEntitlementSchema
  },
  deleteParking: {
    method: 'DELETE',
    path: '/parking/:id',
    summary: 'Take a bay or permit away from its company',
    access: ['management'],
    params: idParamsSchema
  }
})
