import type { Context } from '../../context'
import { generateBatches } from '../../db/pagination'
import type { FileResponse } from '../../lib/http/handlers'
import { streamJsonFile } from '../../lib/jsonFile'
import { consumeRateLimit } from '../../lib/rateLimit'
import type { Viewer } from '../../lib/viewer'
import { getCurrentUser } from '../auth/currentUser'
import { listAccessEntitlements } from '../office/entitlements'
import { listUserDataHooks } from './leavers'
import { DATA_EXPORTS_PER_USER } from './limits'

export async function exportOwnData(context: Context, viewer: Viewer): Promise<FileResponse> {
  await consumeRateLimit(context, DATA_EXPORTS_PER_USER, viewer.userId)
  const data: Record<string, unknown> = {
    exportedAt: context.clock.now(),
    profile: await getCurrentUser(context, viewer),
    access: viewer.role === 'staff' ? [] : await listAccessEntitlements(context, viewer)
  }
  for (const { name, exportData, exportPage } of listUserDataHooks(context)) {
    if (exportData) data[name] = await exportData(context, viewer)
    if (exportPage) data[name] = generateBatches((query) => exportPage(context, viewer, query))
  }
  return streamJsonFile('oriel-my-data.json', data)
}
