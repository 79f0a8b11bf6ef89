import type { ReactNode } from 'react';

import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { getChangeColor } from '@/components/market/PriceColumn';
import { getInstrumentSubtitle, getInstrumentTitle } from '@/domain/instrument';
import {
  formatInstrumentPrice,
  formatSignedPercent,
  getChangePercent,
} from '@/domain/numberFormat';
import { useQuote } from '@/hooks/useQuote';

import type { Ticket } from './useTicket';

function TicketSubtitle({ instrument }: Pick<Ticket, 'instrument'>) {
  const quote = useQuote(instrument.token);
  const changePercent = quote && getChangePercent(quote.ltp, quote.close);
  return (
    <Text variant="caption" color="foregroundMuted">
      {`${getInstrumentSubtitle(instrument)} · `}
      <Text numeric variant="caption" color={quote?.isStale ? 'foregroundStale' : undefined}>
        {formatInstrumentPrice(quote?.ltp, instrument)}
      </Text>
      {typeof changePercent === 'number' && (
        <Text numeric variant="caption" color={getChangeColor(quote)}>
          {` ${formatSignedPercent(changePercent)}`}
        </Text>
      )}
    </Text>
  );
}

interface TicketScreenFrameProps {
  ticket: Ticket;
  actions?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function TicketScreenFrame({ ticket, ...props }: TicketScreenFrameProps) {
  return (
    <Screen
      kind="modal"
      title={getInstrumentTitle(ticket.instrument)}
      subtitle={<TicketSubtitle instrument={ticket.instrument} />}
      {...props}
    />
  );
}
