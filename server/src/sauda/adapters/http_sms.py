from dataclasses import dataclass, field

import requests

TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class HttpSmsSender:
    """Posts each message as JSON to the broker's SMS gateway."""

    url: str
    api_key: str = field(repr=False)
    sender_id: str
    dlt_template_id: str

    def send_sms(self, phone_number: str, text: str) -> None:
        response = requests.post(
            self.url,
            json={
                "to": phone_number,
                "text": text,
                "senderId": self.sender_id,
                "templateId": self.dlt_template_id,
            },
            headers={"Authorization": f"Bearer {self.api_key}"},
            timeout=TIMEOUT_SECONDS,
        )
        response.raise_for_status()
