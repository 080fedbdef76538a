import type { FastifyInstance } from 'fastify';
import { adminRoutes } from './adminRoutes';
import type { CatalogueContext } from './catalogueContext';
import { addListRoutes } from './listRoutes';
import { addReaderRoutes } from './readerRoutes';

export async function cataloguePlugin(app: FastifyInstance, context: CatalogueContext) {
  addListRoutes(app, context.catalogue);
  addReaderRoutes(app, context);
  await app.register(adminRoutes, context);
}
