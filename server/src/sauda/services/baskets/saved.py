"""A client's saved baskets. Changes take the account lock, so the limits hold at the commit."""

from collections.abc import Sequence

from sqlalchemy import select

from sauda.domain.orders.fields import find_field_errors
from sauda.domain.orders.terms import OrderTerms, drop_unused_prices
from sauda.errors import ApiError, InvalidFieldsError, NotFoundError
from sauda.models.base import db
from sauda.models.basket import MAX_LEG_COUNT, Basket, BasketLeg
from sauda.services.orders.account import lock_account
from sauda.services.orders.assessment import get_order_instrument

MAX_BASKET_COUNT = 20


def list_baskets(client_id: str) -> Sequence[Basket]:
    statement = select(Basket).where(Basket.client_id == client_id).order_by(Basket.id.desc())
    return db.session.scalars(statement).all()


def create_basket(client_id: str, name: str) -> Basket:
    with lock_account(client_id):
        baskets = list_baskets(client_id)
        _check_unique_name(name, baskets)
        if len(baskets) >= MAX_BASKET_COUNT:
            message = f"You can save up to {MAX_BASKET_COUNT} baskets. Delete one to add another."
            raise ApiError(422, "BASKET_LIMIT_REACHED", message)
        basket = Basket(client_id=client_id, name=name, legs=[])
        db.session.add(basket)
        return basket


def rename_basket(client_id: str, basket_id: int, name: str) -> Basket:
    with lock_account(client_id):
        basket = _get_basket(client_id, basket_id)
        _check_unique_name(name, [row for row in list_baskets(client_id) if row is not basket])
        basket.name = name
        return basket


def delete_basket(client_id: str, basket_id: int) -> None:
    with lock_account(client_id):
        db.session.delete(_get_basket(client_id, basket_id))


def add_leg(client_id: str, basket_id: int, token: int, terms: OrderTerms) -> Basket:
    with lock_account(client_id):
        basket = _get_basket(client_id, basket_id)
        if len(basket.legs) >= MAX_LEG_COUNT:
            message = f"A basket holds up to {MAX_LEG_COUNT} orders. Remove one to add another."
            raise ApiError(422, "BASKET_FULL", message)
        leg = BasketLeg()
        _set_leg_terms(leg, token, terms)
        basket.legs.append(leg)
        return basket


def replace_leg(
    client_id: str, basket_id: int, leg_id: int, token: int, terms: OrderTerms
) -> Basket:
    with lock_account(client_id):
        basket = _get_basket(client_id, basket_id)
        _set_leg_terms(_get_leg(basket, leg_id), token, terms)
        return basket


def remove_leg(client_id: str, basket_id: int, leg_id: int) -> Basket:
    with lock_account(client_id):
        basket = _get_basket(client_id, basket_id)
        basket.legs.remove(_get_leg(basket, leg_id))
        return basket


def _get_basket(client_id: str, basket_id: int) -> Basket:
    basket = db.session.get(Basket, basket_id)
    if basket is None or basket.client_id != client_id:
        raise NotFoundError("basket")
    return basket


def _get_leg(basket: Basket, leg_id: int) -> BasketLeg:
    leg = next((leg for leg in basket.legs if leg.id == leg_id), None)
    if leg is None:
        raise NotFoundError("order in the basket")
    return leg


def _set_leg_terms(leg: BasketLeg, token: int, terms: OrderTerms) -> None:
    instrument = get_order_instrument(token)
    # The last price will have moved by placement, which checks the triggers against it.
    if errors := find_field_errors(terms, instrument.contract, ltp=None):
        raise InvalidFieldsError(errors)
    leg.instrument = instrument
    leg.terms = drop_unused_prices(terms)


def _check_unique_name(name: str, other_baskets: Sequence[Basket]) -> None:
    if any(basket.name.casefold() == name.casefold() for basket in other_baskets):
        raise InvalidFieldsError({"name": "You already have a basket with this name."})
