import { newReport, report } from '@horse-marketplace/domain/schemas/reports';
import { callerOf } from '../accounts/access';
import type { Feature } from '../platform/context';
import { fileReport } from './reporting';

export const moderationRoutes: Feature = async (app, { context }) => {
  app.post(
    '/reports',
    {
      config: { signIn: 'required', limit: 'reports' },
      schema: {
        tags: ['Safety'],
        summary: 'Report a listing or a message',
        body: newReport,
        response: { 201: report },
      },
    },
    async (request, reply) => reply.code(201).send(await fileReport(context, callerOf(request).userId, request.body)),
  );
};
