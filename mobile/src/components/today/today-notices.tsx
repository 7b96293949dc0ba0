import { SyncNotice } from '@/components/account/sync-notice';

/** Other areas' banners and pinned cards, most urgent first. Each renders nothing when it has nothing to say. */
export function TodayNotices() {
  return (
    <>
      <SyncNotice />
    </>
  );
}
