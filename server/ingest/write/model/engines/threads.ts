import { existsSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';

const read = (file: string): string => (existsSync(file) ? readFileSync(file, 'utf8') : '');

/** A control group's CPU time for each period, in cores. Both "max" and -1 mean no limit. */
function coresOf(quota: string | undefined, period: string | undefined): number {
  const cores = Number(quota) / Number(period);
  return cores > 0 ? cores : Infinity;
}

/** The tightest CPU limit on this process, which Node 20 leaves out of `availableParallelism`. */
export function cpuQuota(root = '/'): number {
  const groups = join(root, 'sys/fs/cgroup');
  const [v1Quota, v1Period] = ['quota', 'period'].map((name) =>
    read(join(groups, `cpu/cpu.cfs_${name}_us`)),
  );
  let cores = coresOf(v1Quota, v1Period);
  // In version 2 a limit may be set on the process's own group or on any above it.
  let group = /^0::(\/.*)$/m.exec(read(join(root, 'proc/self/cgroup')))?.[1] ?? '/';
  for (; ; group = dirname(group)) {
    const [quota, period] = read(join(groups, group, 'cpu.max')).split(' ');
    cores = Math.min(cores, coresOf(quota, period));
    if (group === '/') return cores;
  }
}

/**
 * llama.cpp's threads wait for each other, so more of them than there are physical cores or quota
 * makes it slower. One processor stays free to answer readers.
 */
export function modelThreads(
  physicalCores: number,
  processors = Math.min(availableParallelism(), cpuQuota()),
): number {
  return Math.max(1, Math.min(physicalCores, Math.floor(processors) - 1));
}
