from sauda.errors import ApiError


def build_wrong_secret_error(
    error_code: str, field_name: str, label: str, remaining_tries: int
) -> ApiError:
    tries = "1 try" if remaining_tries == 1 else f"{remaining_tries} tries"
    message = f"That {label} is not right. {tries} left."
    return ApiError(422, error_code, message, {field_name: message})
