import { reportSchema } from '@tablemoot/schemas/reports';
import { createReport } from '../services/reports.js';

export function addReportRoutes(router, context) {
  router.post('/reports', async (request, response) => {
    const fields = reportSchema.parse(request.body);
    response.status(201).json(await createReport(context, { ...fields, reporterId: request.userId }));
  });
}
