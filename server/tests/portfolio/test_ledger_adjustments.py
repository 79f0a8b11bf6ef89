import pytest

from tests.support.orders import get_funds


@pytest.fixture
def post_adjustment(back_office, client):
    def post(**fields):
        body = {"clientId": client.id, "reference": "A1", "amount": "-12.50", "description": "Fee"}
        return back_office.post("/back-office/adjustments", body | fields)

    return post


def test_repeated_adjustment_is_posted_once(client, post_adjustment):
    balances = [post_adjustment().json["balance"] for _ in range(2)]

    assert balances == ["99987.50"] * 2
    assert get_funds(client)["cash"] == 99_987.5


def test_reference_cannot_be_reused_for_another_amount(post_adjustment):
    post_adjustment()

    assert post_adjustment(amount="5").status_code == 409


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"amount": "0"}, 422), ({"amount": "0.001"}, 422), ({"clientId": "UNKNOWN"}, 404)],
)
def test_invalid_adjustment_is_refused(post_adjustment, fields, expected):
    assert post_adjustment(**fields).status_code == expected
