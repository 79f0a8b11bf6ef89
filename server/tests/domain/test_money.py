from decimal import Decimal

import pytest

from sauda.domain.money import format_grouped_price, format_rupees


@pytest.mark.parametrize(
    ("price", "expected"), [("999", "999.00"), ("138420.5", "1,38,420.50"), ("90.2175", "90.2175")]
)
def test_price_has_indian_grouping_and_keeps_its_places(price, expected):
    assert format_grouped_price(Decimal(price)) == expected


@pytest.mark.parametrize(("amount", "expected"), [("100000", "₹1,00,000"), ("-0.505", "−₹0.51")])
def test_amount_shows_paise_only_when_it_has_them(amount, expected):
    assert format_rupees(Decimal(amount)) == expected
