import { getLocalDate, type Business } from '@trade-service/domain';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { BusinessContext, NowContext, TodayContext } from '../../sync/account-context.ts';

const CHECK_INTERVAL_MS = 30_000;

/** Provides the business, and the date in its time zone, which moves on at midnight and on resuming the next day. */
export function BusinessProvider({ business, children }: PropsWithChildren<{ business: Business }>): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setInterval(updateNow, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return (
    <BusinessContext value={business}>
      <TodayContext value={getLocalDate(now, business.timezone)}>
        <NowContext value={now}>{children}</NowContext>
      </TodayContext>
    </BusinessContext>
  );
}
