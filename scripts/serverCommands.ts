import { buildServerCommand } from './commands';

export const PREPARE_COMMAND = buildServerCommand('python -m dev.prepare');

export const WORKER_COMMAND = buildServerCommand(
  'celery --quiet --app dev.worker:celery_app worker --pool threads --concurrency 2 --without-mingle --without-gossip',
);

export function buildApiCommand(address: string): string {
  return buildServerCommand(`gunicorn dev.wsgi:app --bind ${address} --graceful-timeout 1`);
}
