import type { FastifyInstance } from 'fastify';

export function registerZoneOutlineRoutes(app: FastifyInstance): void {}
