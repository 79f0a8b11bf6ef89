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
        self.messages.appendleft(Message("sms", phone_number, text))
        print(f"[sms to {phone_number}] {text}", flush=True)

    def send_mail(self, address: str, subject: str, body: str) -> None:
        self.messages.appendleft(Message("email", address, body))
        print(f"[email to {address}] {subject}: {body}", flush=True)
