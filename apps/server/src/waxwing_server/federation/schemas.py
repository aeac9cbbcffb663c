"""Bodies that servers exchange with each other."""

from waxwing_server.schemas import Address, ApiModel


class FederatedAccount(ApiModel):
    address: Address
