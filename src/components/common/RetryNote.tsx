import { Button } from './Button';
import { Note } from './Note';
import { Column, Row } from './Stack';

interface RetryNoteProps {
  message: string;
  query: { isFetching: boolean; refetch: () => unknown };
}

/** The error state of one part of a screen that is still usable without it. */
export function RetryNote({ message, query }: RetryNoteProps) {
  return (
    <Row gap="sm">
      <Column grow>
        <Note icon="cloud-off" color="loss">
          {message}
        </Note>
      </Column>
      <Button
        label="Retry"
        accessibilityHint={message}
        variant="text"
        size="small"
        loading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </Row>
  );
}
