import type { Environment } from '../../../apps/api/src/settings';
import { type Cluster, startCluster } from '../../../apps/api/src/testing/cluster';
import { type SmtpService, startSmtpService } from '../../../apps/api/src/testing/smtp-service';
import { onCleanUp } from '../cleanup';
import { type ApiProcess, startApiProcess } from '../processes';
import { type Relay, startRelay } from './relay';

export const CRON_SECRET = 'the scheduler of the fault tests';

/** Two API processes on a Postgres server of their own, mailing to a server on loopback. */
export interface Deployment {
  /** Reaches the database directly. */
  readonly env: Environment;
  readonly cluster: Cluster;
  readonly relay: Relay;
  readonly smtp: SmtpService;
  readonly instances: ApiProcess[];
  readonly killed: ApiProcess[];
  /** Kills an instance and starts another in its place, as a service manager would. */
  replace(index: number): Promise<void>;
}

export async function startDeployment(): Promise<Deployment> {
  const cluster = await startCluster();
  onCleanUp(cluster.remove);
  const [relay, smtp] = await Promise.all([startRelay(cluster.url), startSmtpService()]);
  onCleanUp(smtp.close);
  const env = {
    DATABASE_URL: cluster.url,
    SMTP_URL: smtp.url,
    JWT_SECRET: 'a signing key shared by the test and its servers',
    CRON_SECRET,
    PUSH: 'local',
    LOG_LEVEL: 'error',
  };
  const start = (): Promise<ApiProcess> => startApiProcess({ ...env, DATABASE_URL: relay.url });
  const instances = await Promise.all([start(), start()]);
  const killed: ApiProcess[] = [];
  return {
    env,
    cluster,
    relay,
    smtp,
    instances,
    killed,
    async replace(index) {
      const victim = instances[index] as ApiProcess;
      killed.push(victim);
      await victim.stop('SIGKILL');
      instances[index] = await start();
    },
  };
}
