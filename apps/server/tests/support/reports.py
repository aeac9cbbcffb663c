"""Submitting reports and reading the inbox."""


async def submit_report(reporter, reported, **fields):
    body = {"reportedAddress": reported.address, "reason": "spam"} | fields
    return await reporter.connect_to(reported.server).post("/reports", body)


async def list_reports(viewer, status="open"):
    response = await viewer.get("/admin/reports", params={"status": status})
    return response.raise_for_status().json()["items"]


async def get_open_report_count(viewer):
    return (await viewer.get("/account")).raise_for_status().json().get("openReportCount")
