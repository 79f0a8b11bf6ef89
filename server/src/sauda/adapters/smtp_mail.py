import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate check that Flask-Mail's connection lacks.

    Without the timeout, a silent server would hold the workers that also run the square-off.
    """

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailSender:
    """Sends through the SMTP server in the app's MAIL_* settings."""

    def send_mail(self, address: str, subject: str, body: str) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, recipients=[address], body=body))
