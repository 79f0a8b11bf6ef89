from collections import deque
from dataclasses import dataclass

MAX_MESSAGE_COUNT = 1000


@dataclass(frozen=True)
class Message:
    channel: str
    recipient: str
    body: str


class MessageLog:
    """Stands in for the SMS gateway and the SMTP server: prints each message and keeps it."""

    def __init__(self) -> None:
        self.messages: deque[Message] = deque(maxlen=MAX_MESSAGE_COUNT)

    def send_sms(self, phone_number: str, text: str) -> None:
        self._record_message(Message("sms", phone_number, text))

    def send_mail(self, address: str, subject: str, body: str) -> None:
        self._record_message(Message("email", address, body))

    def _record_message(self, message: Message) -> None:
        self.messages.appendleft(message)
        print(f"[{message.channel} to {message.recipient}] {message.body}", flush=True)
