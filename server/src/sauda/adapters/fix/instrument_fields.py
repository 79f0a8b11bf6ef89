from sauda.adapters.fix.codec import Body, FieldValue
from sauda.adapters.fix.tags import Tag
from sauda.domain.enums import InstrumentType, OptionType
from sauda.domain.exchange_messages import InstrumentKey

# FIX 4.2 has no SecurityType for an index.
_SECURITY_TYPES = {
    InstrumentType.EQ: "CS",
    InstrumentType.FUT: "FUT",
    InstrumentType.CUR: "FUT",
    InstrumentType.COM: "FUT",
    InstrumentType.OPT: "OPT",
}
_PUT_OR_CALL = {OptionType.PE: 0, OptionType.CE: 1}


def build_instrument_fields(instrument: InstrumentKey) -> Body:
    expiry = instrument.expiry
    fields: list[tuple[int, FieldValue | None]] = [
        (Tag.SYMBOL, instrument.symbol),
        (Tag.SYMBOL_SFX, instrument.series or None),
        (Tag.SECURITY_TYPE, _SECURITY_TYPES.get(instrument.inst_type)),
        (Tag.MATURITY_MONTH_YEAR, f"{expiry:%Y%m}" if expiry else None),
        (Tag.MATURITY_DAY, expiry.day if expiry else None),
        (Tag.PUT_OR_CALL, _PUT_OR_CALL[instrument.opt_type] if instrument.opt_type else None),
        (Tag.STRIKE_PRICE, instrument.strike),
        (Tag.SECURITY_EXCHANGE, instrument.exchange),
    ]
    return [(tag, value) for tag, value in fields if value is not None]
