"""A link to the simulated exchange that delays, repeats and loses messages on demand."""

from sauda.domain.exchange_messages import CommandKind, ReportKind
from sauda.services.context import get_app_state
from sauda.services.gateway import GatewayState, run_gateway_cycle
from sauda.services.orders.reports import apply_report
from tests.support.orders import build_refusal


class UnreliableLink:
    def __init__(self, exchange):
        self.exchange = exchange
        self.delayed_reports = []
        self.delivered_reports = []
        self.fills = {}
        """Every fill by execution ID, in the order in which the exchange made them."""
        self.next_fault = None
        self.has_lost_command = False
        exchange.send_command = self.send_command
        exchange.deliver_reports = self.collect_reports

    def send_command(self, command):
        is_known = self.exchange._orders.find_order(command.request_id) is not None
        fault = None
        if command.kind is not CommandKind.STATUS and not is_known:
            fault, self.next_fault = self.next_fault, None
        if fault == "refuse":
            self.delayed_reports.append(build_refusal(command))
        elif fault == "lose":
            self.has_lost_command = True
        else:
            type(self.exchange).send_command(self.exchange, command)

    def collect_reports(self, _handler):
        return type(self.exchange).deliver_reports(self.exchange, self.delay_report)

    def delay_report(self, report):
        self.delayed_reports.append(report)
        if report.kind is ReportKind.FILL:
            self.fills.setdefault(report.execution_id, report)

    def deliver_report(self, index):
        report = self.delayed_reports.pop(index)
        self.delivered_reports.append(report)
        apply_report(report)

    def deliver_waiting_reports(self):
        while self.delayed_reports:
            self.deliver_report(0)

    def restart_gateway(self):
        # A session delivers what it has queued before it answers a new status request.
        self.deliver_waiting_reports()
        self.has_lost_command = False
        get_app_state(GatewayState).needs_recovery = True

    def settle(self):
        """Exchange messages until none is left."""
        for _ in range(50):
            if self.has_lost_command:
                self.restart_gateway()
            self.deliver_waiting_reports()
            if not run_gateway_cycle():
                return
        raise AssertionError("the server and the exchange never became idle")
