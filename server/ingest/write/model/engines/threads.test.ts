import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { cpuQuota, modelThreads } from './threads';

const GROUPS = 'sys/fs/cgroup';

for (const [system, files, cores] of [
  ['no control groups', {}, Infinity],
  ['an unlimited container', { [`${GROUPS}/cpu.max`]: 'max 100000\n' }, Infinity],
  ['a container with --cpus=2.5', { [`${GROUPS}/cpu.max`]: '250000 100000\n' }, 2.5],
  [
    'a service in a limited slice',
    {
      'proc/self/cgroup': '0::/news.slice/news.service\n',
      [`${GROUPS}/news.slice/cpu.max`]: '300000 100000\n',
      [`${GROUPS}/news.slice/news.service/cpu.max`]: 'max 100000\n',
    },
    3,
  ],
  [
    'a version 1 container',
    {
      [`${GROUPS}/cpu/cpu.cfs_quota_us`]: '200000\n',
      [`${GROUPS}/cpu/cpu.cfs_period_us`]: '100000\n',
    },
    2,
  ],
] as const) {
  test(`the CPU quota of ${system} is ${cores}`, (t) => {
    const root = mkdtempSync(join(tmpdir(), 'cgroup-'));
    t.after(() => rmSync(root, { recursive: true }));
    for (const [file, text] of Object.entries<string>(files)) {
      mkdirSync(dirname(join(root, file)), { recursive: true });
      writeFileSync(join(root, file), text);
    }
    assert.equal(cpuQuota(root), cores);
  });
}

test('threads fit the physical cores and the quota, and leave a processor for readers', () => {
  assert.deepEqual(
    [modelThreads(8, 16), modelThreads(4, 4), modelThreads(32, 2.5), modelThreads(32, 0.5)],
    [8, 3, 1, 1],
  );
});
