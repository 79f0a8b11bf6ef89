"""Builds small made-up files in NSE's layouts."""

SHARE_ROW = {
    "TradDt": "2027-01-08",
    "Src": "NSE",
    "FinInstrmTp": "STK",
    "TckrSymb": "ACME",
    "SctySrs": "EQ",
    "FinInstrmNm": "ACME INDUSTRIES LTD",
    "OpnPric": "1200.00",
    "HghPric": "1260.50",
    "LwPric": "1190.10",
    "ClsPric": "1250.00",
    "PrvsClsgPric": "1195.00",
    "TtlTradgVol": "123456",
    "TtlTrfVal": "152000000.00",
    "NewBrdLotQty": "1",
}
OPTION_ROW = SHARE_ROW | {
    "FinInstrmTp": "IDO",
    "TckrSymb": "NIFTY",
    "XpryDt": "2027-01-25",
    "StrkPric": "25000.00",
    "OptnTp": "CE",
    "OpnPric": "100.00",
    "HghPric": "130.05",
    "LwPric": "95.00",
    "ClsPric": "120.00",
    "UndrlygPric": "25010.40",
    "SttlmPric": "120.00",
    "OpnIntrst": "6500",
    "ChngInOpnIntrst": "-650",
    "TtlTradgVol": "10",
    "NewBrdLotQty": "65",
}
MASTER_ROW = {
    "FinInstrmId": "35000",
    "FinInstrmNm": "OPTSTK",
    "TckrSymb": "ACME",
    "XpryDt": "1485354600",  # 2027-01-25
    "StrkPric": "125000",
    "OptnTp": "CE",
    "NewBrdLotQty": "500",
    "BidIntrvl": "5",
    "BasePric": "2145",
    "MinPric": "5",
    "MaxPric": "6145",
    "MaxTradQty": "1.500100E+04",
    "StockRcrdDt": "1483897424",  # 2027-01-08
    "DelFlg": "N",
}


def build_csv(template, *overrides):
    rows = [template | override for override in overrides or [{}]]
    return "".join(",".join(cells) + "\n" for cells in [template, *(row.values() for row in rows)])
