from flask_mail import Mail, Message


class SmtpMailSender:
    """Sends through the SMTP server in the app's MAIL_* settings."""

    def __init__(self) -> None:
        self._mail = Mail()

    def send_mail(self, address: str, subject: str, body: str) -> None:
        self._mail.send(Message(subject, recipients=[address], body=body))
