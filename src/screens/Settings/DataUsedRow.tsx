import { ListRow } from '@/components/common/ListRow';
import { useDataUsedToday } from '@/stores/dataUsage';

function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

export function DataUsedRow() {
  const byteCount = useDataUsedToday();
  return <ListRow icon="swap-vert" title="Data used today" value={formatByteCount(byteCount)} />;
}
