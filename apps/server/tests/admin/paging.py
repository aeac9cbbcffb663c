async def fetch_all_pages(client, path, **params):
    """Follows `nextCursor` with pages of two, and returns the items of each page."""
    pages = []
    while True:
        page = (await client.get(path, params=params | {"limit": 2})).raise_for_status().json()
        pages.append(page["items"])
        if page["nextCursor"] is None:
            return pages
        params["cursor"] = page["nextCursor"]
