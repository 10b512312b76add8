import { PROBLEMS } from '@/contract/kinds';
import type { OperatingStatus } from '@/contract/schemas/status';

interface StatusGauge {
  help: string;
  label?: string;
  /** One value, or one for each of the label's values. */
  read: (status: OperatingStatus) => number | Record<string, number>;
}

export const STATUS_GAUGES: Record<string, StatusGauge> = {
  operator_problem: {
    help: '1 while this needs the operator',
    label: 'problem',
    read: ({ problems }) =>
      Object.fromEntries(PROBLEMS.map((name) => [name, Number(problems.includes(name))])),
  },
  news_last_published_timestamp_seconds: {
    help: 'When an item was last published',
    read: ({ lastPublishedAt }) => (lastPublishedAt ? Date.parse(lastPublishedAt) / 1000 : 0),
  },
  news_unpublished_items: {
    help: 'Pending, failed and held items',
    label: 'status',
    read: ({ desk: { pending, failed, held } }) => ({ pending, failed, held }),
  },
  news_sources: {
    help: 'Sources that are not paused',
    label: 'state',
    read: ({ sources: { active, failing } }) => ({ working: active - failing, failing }),
  },
  translation_model_available: {
    help: '0 while the model is off or unavailable',
    read: ({ desk }) => Number(['untried', 'working'].includes(desk.model.state)),
  },
  open_reports: { help: 'Reports that wait for a moderator', read: ({ reports }) => reports.open },
  poll_ready_for_tomorrow: {
    help: '1 when a poll will be open at noon tomorrow in Korea',
    read: ({ tomorrowsPoll }) => Number(tomorrowsPoll !== null),
  },
};
