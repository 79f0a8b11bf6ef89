from flask import Response, request


def add_etag(response: Response) -> Response:
    """Let the app revalidate a JSON read, so that an unchanged one costs a 304 with no body."""
    if request.method == "GET" and response.status_code == 200 and response.is_json:
        # Weak, so that the same tag stands for every compression of the body.
        response.add_etag(weak=True)
        # The app keeps its own cache for each client; no other cache may hold account data.
        response.cache_control.no_store = True
        response.make_conditional(request)
    return response
