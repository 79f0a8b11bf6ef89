from sauda.domain.enums import Theme
from sauda.models.client import Client
from sauda.services.transactions import transaction


def update_preferences(
    client: Client,
    theme: Theme | None = None,
    data_saver: bool | None = None,
    hints_on: bool | None = None,
) -> Client:
    with transaction():
        if theme is not None:
            client.theme = theme
        if data_saver is not None:
            client.data_saver = data_saver
        if hints_on is not None:
            client.hints_on = hints_on
    return client
